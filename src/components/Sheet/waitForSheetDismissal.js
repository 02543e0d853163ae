import {Platform} from 'react-native';

const IOS_DISMISSAL_MS = 120;

/**
 * Await this between closing a sheet and presenting another modal, a system
 * picker or the share sheet. iOS drops a presentation during a dismissal, and
 * an unmounted Modal sends no `onDismiss`.
 */
export async function waitForSheetDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
}
