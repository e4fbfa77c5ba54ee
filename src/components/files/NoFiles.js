import { View } from 'react-native';

import { whyNoFiles } from '../../projects/builds';
import { shared } from '../../styles/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** In place of a kit that was never built, failed or has gone missing. */
export default function NoFiles({ project, navigation }) {
    return (
        <View style={shared.centred}>
            {project.output.error && <Notice {...whyNoFiles(project)} />}
            <AppText kind="heading">Build to create files</AppText>
            <Button quiet label="Go to the Editor" onPress={() => navigation.popTo('Editor', { id: project.id })} />
        </View>
    );
}
