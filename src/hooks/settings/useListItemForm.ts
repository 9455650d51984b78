import type { ListEdit } from '@pipit/domain/settingsEdits';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../useAction';

/** The props of a sheet that adds or edits one item of a watch's list. */
export interface ListItemFormProps<Item> {
  watchId: string;
  /** Undefined for a new item. */
  item?: Item;
  onClose: () => void;
}

export interface ListItemForm {
  hasChanges: boolean;
  isPending: boolean;
  errorMessage?: string;
  saveItem: () => void;
  removeItem: () => void;
}

interface ListItemFormOptions<Item> {
  /** The subject of the toasts: "Contact" gives "Contact saved". */
  itemName: string;
  hasChanges: boolean;
  /** Shows each field's error. Returns undefined when a field is invalid. */
  validateItem: () => Item | undefined;
  saveEdit: (edit: ListEdit<Item>) => Promise<void>;
}

export function useListItemForm<Item>(
  { item: oldItem, onClose }: ListItemFormProps<Item>,
  { itemName, hasChanges, validateItem, saveEdit }: ListItemFormOptions<Item>,
): ListItemForm {
  const showToast = useToast();
  const submission = useAction(
    async (newItem?: Item) => {
      await saveEdit({ oldItem, newItem });
      onClose();
      showToast(`${itemName} ${newItem ? 'saved' : 'removed'}`);
    },
    { isErrorInline: true },
  );

  function saveItem(): void {
    if (oldItem && !hasChanges) {
      onClose();
      return;
    }
    const newItem = validateItem();
    if (newItem) {
      submission.run(newItem);
    }
  }

  return {
    hasChanges,
    isPending: submission.isPending,
    errorMessage: submission.errorMessage,
    saveItem,
    removeItem: () => submission.run(),
  };
}
