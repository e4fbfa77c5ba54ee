import { namePicture } from './namePicture.web';

const pdf = {
    // Required here so that jsPDF is evaluated at the first build, not at launch.
    render: async (pages) => require('../kit/reportPdf').reportPdf(pages, namePicture),
};

export default pdf;
