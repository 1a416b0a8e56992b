import Clipboard from '@react-native-clipboard/clipboard';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../store/toasts';

export function copyText(text: string): void {
  Clipboard.setString(text);
  showToast(i18n.t('common.copied'));
}
