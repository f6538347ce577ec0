import type { Action } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import type { Choice } from '../sheets/ChoiceSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  /** An item that is `false` is left out. */
  items: (Choice<Action> | false)[];
}

export function MenuButton({ title, items }: MenuButtonProps) {
  const { askChoice } = useDialogs();

  async function openMenu(): Promise<void> {
    const action = await askChoice({ title, choices: items.filter((item) => item !== false) });
    await action?.();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      color="foreground"
      size={22}
      className="-mr-2.5"
      onPress={openMenu}
    />
  );
}
