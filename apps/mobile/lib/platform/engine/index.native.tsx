import { partAssets } from '@flatleaf/engine/assets';
import { createWebViewTransport, SHELL_ADDRESS } from '@flatleaf/engine/client/webview';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createRef, Suspense, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { EngineHost } from './types';

async function partFile(name: string): Promise<File> {
  if (!(name in partAssets)) throw new Error(`The engine has no part "${name}" on phones.`);
  const { localUri, uri } = await Asset.fromModule(partAssets[name]).downloadAsync();
  return new File(localUri ?? uri);
}

/** Hermes has no JIT and no WebAssembly, so on phones the engine runs in a hidden web view. */
export function createEngineHost(): EngineHost {
  const view = createRef<WebView>();
  const transport = createWebViewTransport(
    async (name) => (await partFile(name)).bytes(),
    (script) => view.current?.injectJavaScript(script),
  );
  const shell = partFile('shell').then(async (file) => ({
    html: await file.text(),
    baseUrl: SHELL_ADDRESS,
  }));

  function Shell(): ReactElement {
    const source = use(shell);
    const [life, setLife] = useState(0);

    // A web view whose process has died cannot be used again.
    function replace(): void {
      transport.reset();
      setLife(life + 1);
    }

    return (
      <WebView
        key={life}
        ref={view}
        source={source}
        onMessage={({ nativeEvent }) => transport.receive(nativeEvent.data)}
        onContentProcessDidTerminate={replace}
        onRenderProcessGone={replace}
        incognito
        // On iOS it would put the status bar back to its first style whenever a keyboard came or went.
        autoManageStatusBarEnabled={false}
      />
    );
  }

  function Host(): ReactElement {
    return (
      <View style={styles.hidden} aria-hidden>
        <Suspense>
          <Shell />
        </Suspense>
      </View>
    );
  }

  return { transport, Host };
}

const styles = StyleSheet.create({
  // iOS starts a web view only once it is in the window, so it cannot be `display: none`.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
