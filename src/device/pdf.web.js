import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';

import { fetchAsset } from './assets.web';

const font = fetchAsset(DMSans_400Regular);

const pdf = {
    async render(pages) {
        const nameFont = new Uint8Array(await (await font).arrayBuffer());
        // Required here so that jsPDF is evaluated at the first build, not at launch.
        return require('../kit/reportPdf').reportPdf(pages, nameFont);
    },
};

export default pdf;
