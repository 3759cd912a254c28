import type { ReactElement } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onAnswer: (isConfirmed: boolean) => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog(question: Question): ReactElement {
  const { title, message, confirmLabel, cancelLabel, onAnswer } = question;
  return (
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label="System dialog"
      onCancel={() => onAnswer(false)}
    >
      <h2>{title}</h2>
      <p>{message}</p>
      <footer>
        <button onClick={() => onAnswer(false)}>{cancelLabel}</button>
        <button onClick={() => onAnswer(true)}>{confirmLabel}</button>
      </footer>
    </dialog>
  );
}
