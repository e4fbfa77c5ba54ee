import { memo } from 'react';

import Toggle from '../common/Toggle';

function ToggleSetting({ form, name, ...props }) {
    return <Toggle onChange={(value) => form.saveValues({ [name]: value })} {...props} />;
}

export default memo(ToggleSetting);
