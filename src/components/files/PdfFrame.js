import { WebView } from 'react-native-webview';

import { PDF_FAILED } from '../../device/pdfPage';
import { comparableUri } from '../../device/uris';

// iOS may also spell a file's name with its accents decomposed.
const plain = (uri) => decodeURI(comparableUri(uri)).normalize();

/** Shows a `source` from loadPdfSource, and loads nothing else. */
export default function PdfFrame({ source, onError }) {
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
