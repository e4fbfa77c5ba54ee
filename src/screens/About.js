import { ScrollView } from 'react-native';

import Copy from '../components/common/Copy';
import Group from '../components/common/Group';
import Screen from '../components/common/Screen';
import { GUIDANCE } from '../kit/guidance';
import { shared } from '../styles/theme';

export default function About() {
    return (
        <Screen title="Printing notes">
            <ScrollView contentContainerStyle={shared.page}>
                {GUIDANCE.map(({ heading, paragraphs }) => (
                    <Group key={heading} heading={heading}>
                        {paragraphs.map((paragraph) => (
                            <Copy key={paragraph}>{paragraph}</Copy>
                        ))}
                    </Group>
                ))}
                <Copy kind="small">
                    Lithophane Maker works on this device alone. Nothing leaves it unless you share it.
                </Copy>
            </ScrollView>
        </Screen>
    );
}
