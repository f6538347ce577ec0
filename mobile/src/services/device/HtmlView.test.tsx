import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PHOTO_URL = 'https://api.example.com/p/token';
const onOpenLink = jest.fn();

function getWebView() {
  return screen.getByLabelText('Report');
}

beforeEach(() => {
  onOpenLink.mockClear();
  render(<HtmlView html="<p>Kitchen</p>" accessibilityLabel="Report" onOpenLink={onOpenLink} />);
});

describe('HtmlView', () => {
  it('shows the HTML with JavaScript disabled', () => {
    expect(getWebView().props).toMatchObject({
      source: { html: '<p>Kitchen</p>' },
      javaScriptEnabled: false,
    });
  });

  it.each([
    ['about:blank', true],
    [PHOTO_URL, false],
  ])('answers a request to load %s with %s', (url, expectedAnswer) => {
    expect(fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url })).toBe(expectedAnswer);
  });

  it('passes a tapped link to onOpenLink', () => {
    fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url: PHOTO_URL });

    expect(onOpenLink).toHaveBeenCalledWith(PHOTO_URL);
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'remounts the WebView after %s',
    (eventName) => {
      const terminatedWebView = getWebView();

      fireEvent(terminatedWebView, eventName);

      expect(getWebView()).not.toBe(terminatedWebView);
    }
  );
});
