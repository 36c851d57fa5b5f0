import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';

import { useAdapters } from '../../lib/appContext';
import { useEnqueueWrite } from '../../lib/queries/useEnqueueWrite';
import { useSession } from '../../lib/session/sessionContext';
import { isWithinLimit } from './textLimit';

function isSendable(body: string): boolean {
  return body.trim() !== '' && isWithinLimit(body);
}

/** Holds the composer's text, which is also stored as the thread's draft, and queues it on send. */
export function useComposerForm(threadId: string, onSent: () => void) {
  const { haptics } = useAdapters();
  const { localState } = useSession();
  const enqueueWrite = useEnqueueWrite();
  const form = useForm({ defaultValues: { body: localState.getState().drafts[threadId] ?? '' } });
  const { field } = useController({
    control: form.control,
    name: 'body',
    rules: { validate: isSendable },
  });

  function setBody(body: string) {
    field.onChange(body);
    localState.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: body } }));
  }

  const send = form.handleSubmit(async () => {
    // Both taps of a double tap pass validation, but only the first finds the text still there.
    const body = form.getValues('body').trim();
    if (body === '') return;
    haptics.playTap();
    // The stored draft remains until the queue has the message.
    field.onChange('');

    const isQueued = await enqueueWrite({ kind: 'message', threadId, id: randomUUID(), body });
    const newText = form.getValues('body');
    setBody(isQueued ? newText : body + newText);
    if (isQueued) onSent();
  });

  return { body: field.value, setBody, canSend: isSendable(field.value), send };
}
