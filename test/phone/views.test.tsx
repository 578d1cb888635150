import { runInNewContext } from 'node:vm';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, createRef } from 'react';
import { AndroidDatePicker } from '../../src/device/AndroidDatePicker';
import { HtmlView } from '../../src/device/HtmlView';
import { IosDatePicker } from '../../src/device/IosDatePicker';
import { PdfView } from '../../src/device/PdfView';
import { temporaryFile } from './phoneDisk';
import { render } from './render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Calendar',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: { language: 'ro' } }),
}));
jest.mock('react-native-paper', () => ({ Button: 'Button', useTheme: () => ({ colors: {} }) }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const propsOf = (type, element) => render(element).root.findByType(type).props;

beforeEach(() => {
  jest.clearAllMocks();
});

test('the PDF view checks certificates', () => {
  const pdf = propsOf('Pdf', <PdfView uri={temporaryFile().uri} onError={jest.fn()} />);

  expect(pdf.trustAllCerts).toBe(false);
});

describe('the HTML view', () => {
  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:0700000000', false],
  ])('answers a request to load %s with %s', (url, loads) => {
    const webView = propsOf('WebView', <HtmlView html="<p></p>" />);

    expect(webView.originWhitelist).toEqual(['*']);
    expect(webView.onShouldStartLoadWithRequest({ url })).toBe(loads);
  });

  test('runs no scripts when nobody listens to the page', () => {
    expect(propsOf('WebView', <HtmlView html="<p></p>" />).javaScriptEnabled).toBe(false);
  });

  test('hands on the page’s messages', () => {
    const onMessage = jest.fn();
    const webView = propsOf('WebView', <HtmlView html="<p></p>" onMessage={onMessage} />);

    webView.onMessage({ nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  test('delivers a message to the page’s window exactly as it was written', () => {
    const message = `"Pop" & 'Fiii' </script> \\ \n ș`;
    const page = { window: { dispatchEvent: jest.fn() }, MessageEvent };
    const ref = createRef();
    const webView = propsOf('WebView', <HtmlView html="" onMessage={jest.fn()} ref={ref} />);
    webView.ref.current = { injectJavaScript: script => runInNewContext(script, page) };

    ref.current.postMessage(message);

    const [{ type, data }] = page.window.dispatchEvent.mock.lastCall;
    expect({ type, data }).toEqual({ type: 'message', data: message });
  });
});

describe('the date picker', () => {
  test('stays as it is on Android while its parent renders, and reports the day picked', () => {
    const onPick = jest.fn();
    const view = render(<AndroidDatePicker value="2027-01-08" onPick={jest.fn()} />);
    act(() => view.update(<AndroidDatePicker value="2027-01-08" onPick={onPick} />));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 1, 0, 30));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onPick).toHaveBeenCalledWith('2027-03-01');
  });

  test('reports on iOS only the day that the user confirms', () => {
    const onPick = jest.fn();
    const { root } = render(<IosDatePicker value="2027-01-08" onPick={onPick} />);

    act(() => root.findByType('Calendar').props.onValueChange({}, new Date(2027, 2, 8)));
    act(() => root.findByType('Calendar').props.onValueChange({}, new Date(2027, 2, 1)));
    root.findByProps({ children: 'common.done' }).props.onPress();

    expect(onPick.mock.calls).toEqual([['2027-03-01']]);
  });
});
