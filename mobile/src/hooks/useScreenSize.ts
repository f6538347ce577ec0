import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;
const MIN_HEIGHT_FOR_STICKY_FOOTER = 450;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** False if the text is so large that a sticky footer would leave no height for the content. */
export function useIsFooterSticky(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_STICKY_FOOTER;
}
