import { View } from 'react-native';

import { shared } from '../../styles/theme';
import Button from '../common/Button';
import AppText from '../common/AppText';
import Screen from '../common/Screen';
import { useProjects } from './ProjectsProvider';

/** Gives a screen the `project` that its route names, which another browser tab can delete at any time. */
export default function withProject(ProjectScreen) {
    return function WithProject({ route, navigation }) {
        const project = useProjects(({ projects }) => projects.find(({ id }) => id === route.params.id));
        if (project) return <ProjectScreen key={project.id} project={project} navigation={navigation} />;
        return (
            <Screen title="Project">
                <View style={shared.centred}>
                    <AppText>This project was deleted.</AppText>
                    <Button label="Show projects" onPress={() => navigation.popToTop()} />
                </View>
            </Screen>
        );
    };
}
