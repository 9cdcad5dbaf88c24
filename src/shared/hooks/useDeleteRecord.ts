import type { EditorOutcome } from '../components/form/useDiscardGuard';
import { useAskQuestion } from '../components/overlay/DialogProvider';
import { useShowNotice } from '../components/overlay/NoticeProvider';
import { writeRecords, type RecordWriter } from '../database/recordWriter';
import { useAccount } from './useServices';

/** Returns an editor's delete action, which confirms, runs `deleteWith` and offers Undo. */
export function useDeleteRecord(
  noun: string,
  message: string,
  deleteWith: (writer: RecordWriter) => Promise<void>,
): () => Promise<EditorOutcome> {
  const account = useAccount();
  const askQuestion = useAskQuestion();
  const showNotice = useShowNotice();
  return async () => {
    const answer = await askQuestion({
      title: `Delete this ${noun}?`,
      message,
      answers: ['Delete'],
      isDestructive: true,
    });
    if (!answer) return 'cancelled';
    showNotice(`1 ${noun} deleted`, await writeRecords(account, deleteWith));
  };
}
