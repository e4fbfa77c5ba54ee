import { ScrollView } from 'react-native';

import AppText from '../components/common/AppText';
import Paragraph from '../components/common/Paragraph';
import TitledCard from '../components/common/TitledCard';
import Screen from '../components/common/Screen';
import { GUIDANCE } from '../kit/guidance';
import { shared } from '../styles/theme';

export default function About() {
    return (
        <Screen title="Printing notes">
            <ScrollView contentContainerStyle={shared.page}>
                {GUIDANCE.map(({ heading, paragraphs }) => (
                    <TitledCard key={heading} heading={heading}>
                        {paragraphs.map((paragraph) => (
                            <Paragraph key={paragraph} text={paragraph} />
                        ))}
                    </TitledCard>
                ))}
                <AppText kind="small">
                    Lithophane Maker works on this device alone. Nothing leaves it unless you share or save it.
                </AppText>
            </ScrollView>
        </Screen>
    );
}
