import {useEffect, useEffectEvent, useState, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import type {WebViewProps} from 'react-native-webview';
import {dispatchPdfMessage, pdfPageAddress} from '../../../assets/pdf/protocol';
import type {PdfViewProps} from '../../../types/views';
import type {PdfPage} from '../pdfPage';

/** iOS could show a PDF by itself, but would not say which page is open. */
export function createPdfView(
  WebView: ComponentType<WebViewProps>,
  locatePage: () => Promise<PdfPage>,
): ComponentType<PdfViewProps> {
  function Book(props: PdfViewProps) {
    const [page, setPage] = useState<PdfPage>();
    // A new address would load the book again, as each page turned is saved.
    const [request] = useState(props);
    const fail = useEffectEvent(() => props.onError());
    useEffect(() => {
      locatePage().then(setPage, () => fail());
    }, []);

    return (
      page && (
        <WebView
          style={styles.page}
          source={{uri: pdfPageAddress(page.uri, request)}}
          originWhitelist={['file://*']}
          allowFileAccess
          allowFileAccessFromFileURLs
          allowingReadAccessToURL={page.readableFolder}
          // The system's font size would push the hidden text off the print.
          textZoom={100}
          decelerationRate={0.998}
          onMessage={event => dispatchPdfMessage(event.nativeEvent.data, props)}
          onError={props.onError}
          onRenderProcessGone={props.onError}
          onContentProcessDidTerminate={props.onError}
        />
      )
    );
  }

  return props => <Book key={props.uri} {...props} />;
}

const styles = StyleSheet.create({page: {backgroundColor: 'transparent'}});
