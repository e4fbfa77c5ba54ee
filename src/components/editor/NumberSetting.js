import { memo } from 'react';
import { Platform, View } from 'react-native';

import { RANGES } from '../../engine/params';
import Field from '../common/Field';
import RangeSlider from './RangeSlider';
import { FIELD_LABELS } from './useParamsForm';

// iOS's decimal pad has no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** One numeric parameter: its field and its slider. `form` is the Editor's, from useParamsForm. */
function NumberSetting({ form, name, hint, value, step = 0.05, band }) {
    const range = RANGES[name];
    const label = FIELD_LABELS[name];
    return (
        <View>
            <Field
                compact
                form={form}
                name={name}
                value={value}
                label={label}
                hint={hint}
                unit={range.unit}
                keyboardType={range.min < 0 ? SIGNED_KEYPAD : 'decimal-pad'}
                autoCorrect={false}
            />
            <RangeSlider form={form} name={name} label={label} range={range} step={step} band={band} value={value} />
        </View>
    );
}

export default memo(NumberSetting);
