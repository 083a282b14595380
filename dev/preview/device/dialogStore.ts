import { createStore } from 'zustand';

interface DialogContent {
  title: string;
  message: string;
  buttonLabels: string[];
}

interface OpenDialog extends DialogContent {
  pressButton(label: string): void;
}

export const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Shows the stand-in for a system prompt or sheet, and resolves with the pressed button's label. */
export function showSystemDialog(content: DialogContent): Promise<string> {
  return new Promise((resolve) => {
    function pressButton(label: string): void {
      dialogStore.setState({ dialog: null });
      resolve(label);
    }
    dialogStore.setState({ dialog: { ...content, pressButton } });
  });
}
