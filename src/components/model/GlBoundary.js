import { Component } from 'react';
import { View } from 'react-native';

import { shared } from '../../styles/theme';
import Notice from '../common/Notice';

/** Keeps the app running where the model cannot be drawn. React offers this only to classes. */
export default class GlBoundary extends Component {
    state = { failed: false };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    render() {
        if (!this.state.failed) return this.props.children;
        return (
            <View style={shared.centred}>
                <Notice title="This device cannot draw the solid view" detail="Tone, Section and Build still work." />
            </View>
        );
    }
}
