import { memo } from 'react';
import { Platform, View } from 'react-native';

import { RANGES } from '../../engine/params';
import { NUMBER_PARSERS } from '../../projects/fieldParsers';
import Field from '../common/Field';
import RangeSlider from './RangeSlider';

// iOS's decimal pad has no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** One numeric parameter: its field and its slider. `form` is the Editor's, from useParamsForm. */
function NumberSetting({ form, name, label, hint, value, step = 0.05, band }) {
    const range = RANGES[name];
    return (
        <View>
            <Field
                compact
                control={form.control}
                name={name}
                label={label}
                hint={hint}
                unit={range.unit}
                read={NUMBER_PARSERS[name]}
                keyboardType={range.min < 0 ? SIGNED_KEYPAD : 'decimal-pad'}
                returnKeyType="done"
                autoCorrect={false}
                onValue={(typed) => form.save({ [name]: typed })}
            />
            <RangeSlider
                label={label}
                range={range}
                step={step}
                band={band}
                value={value}
                onChange={(to) => form.setNumber(name, to)}
            />
        </View>
    );
}

export default memo(NumberSetting);
