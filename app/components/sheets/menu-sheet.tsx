import { compact } from 'es-toolkit';
import { promptWithSheet } from '../../store/sheet-store';
import { ActionRow, type ActionRowProps } from '../common/action-row';
import { Sheet } from './sheet';

export interface MenuOption<Result = unknown> extends Omit<
  ActionRowProps,
  'onPress'
> {
  onSelect(): Result | Promise<Result>;
}

/** Resolves to the result of the chosen option, or to null if the menu is dismissed. */
export async function showMenu<Result>(
  title: string,
  options: (MenuOption<Result> | false | undefined)[],
): Promise<Result | null> {
  const chosenOption = await promptWithSheet<MenuOption<Result>>(onAnswer => (
    <Sheet title={title}>
      {compact(options).map(option => (
        <ActionRow
          key={option.label}
          {...option}
          onPress={() => onAnswer(option)}
        />
      ))}
    </Sheet>
  ));
  return chosenOption ? chosenOption.onSelect() : null;
}
