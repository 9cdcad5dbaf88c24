import { useShowNotice } from '../components/overlay/NoticeProvider';
import { useAction } from './useAction';
import { usePorts } from './useServices';

/** Returns a function that opens the share sheet, or copies the text where there is none. */
export function useShareText(): (text: string) => void {
  const { documents } = usePorts();
  const showNotice = useShowNotice();
  const { runAction } = useAction('Couldn’t share the text. Try again.');
  return (text) =>
    runAction(async () => {
      if ((await documents.shareText(text)) === 'copied') showNotice('Copied to the clipboard');
    });
}
