import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import files, { fileUri } from './files';
import { PDF_FAILED, pdfPage } from './pdfPage';
import { comparableUri } from './uris';

/** iOS shows a PDF file by itself. Android's WebView cannot, so it gets pdf.js. */
export const loadPdf = async (path) =>
    Platform.OS === 'ios' ? { uri: fileUri(path) } : { html: pdfPage(await files.read(path)) };

// iOS may also spell a file's name with its accents decomposed.
const plain = (uri) => decodeURI(comparableUri(uri)).normalize();

/** Shows a `source` from loadPdf, and loads nothing else. */
export function PdfFrame({ source, onError }) {
    return (
        <WebView
            source={source}
            // Any URL outside this list would be handed to another app before the check below sees it.
            originWhitelist={['*']}
            allowingReadAccessToURL={source.uri?.replace(/[^/]+$/, '')}
            onShouldStartLoadWithRequest={({ url }) => plain(url) === plain(source.uri ?? 'about:blank')}
            onMessage={({ nativeEvent }) => nativeEvent.data === PDF_FAILED && onError()}
            onError={onError}
            onRenderProcessGone={onError}
            onContentProcessDidTerminate={onError}
        />
    );
}
