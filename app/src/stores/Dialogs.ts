import { makeAutoObservable, observableRef } from 'mobx';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** A word to be typed before the answer can be yes. */
  typed?: string;
}

interface Report {
  title: string;
  lines: string[];
}

export type Dialog = (Question | Report) & { id: number; settle: (confirmed: boolean) => void };

/** Questions and reports that wait for the user, one at a time. */
export class Dialogs {
  waiting: Dialog[] = [];
  private nextId = 0;

  constructor() {
    makeAutoObservable(this, { waiting: observableRef });
  }

  confirm(question: Question): Promise<boolean> {
    return this.add(question);
  }

  report(title: string, lines: string[]) {
    void this.add({ title, lines });
  }

  answer(dialog: Dialog, confirmed: boolean) {
    this.waiting = this.waiting.filter((other) => other !== dialog);
    dialog.settle(confirmed);
  }

  cancelQuestions() {
    for (const dialog of this.waiting) if ('confirmLabel' in dialog) this.answer(dialog, false);
  }

  private add(content: Question | Report) {
    return new Promise<boolean>((settle) => {
      this.waiting = [...this.waiting, { ...content, id: this.nextId++, settle }];
    });
  }
}
