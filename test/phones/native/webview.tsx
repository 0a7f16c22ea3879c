import { Component } from 'react';

type Props = { newSource: { html: string; baseUrl: string }; onMessage: (event: object) => void };

/** react-native-webview's native view, on a Chromium page, so that the real engine does the work. */
class RNCWebView extends Component<Props> {
  private page: ReturnType<typeof outside.openWebView>;

  override componentDidMount() {
    this.page = outside.openWebView(this.props.newSource, (data) =>
      this.props.onMessage({ nativeEvent: { data } }),
    );
  }

  override componentWillUnmount() {
    closing.push(this.page.then((page) => page.close()));
  }

  inject(script: string) {
    this.page = this.page.then((page) => page.inject(script).then(() => page));
  }

  override render() {
    return null;
  }
}

const closing: Promise<void>[] = [];

export const webViewsClosed = () => Promise.all(closing.splice(0));

export const nativeComponent = {
  __esModule: true,
  default: RNCWebView,
  Commands: { injectJavaScript: (view: RNCWebView, script: string) => view.inject(script) },
};
