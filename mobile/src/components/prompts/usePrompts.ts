import { createContext, useContext } from 'react';

import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export interface Question {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  /** Only its own buttons close it. */
  needsAnswer?: boolean;
}

export interface TextQuestion extends Question {
  field: { label: string; initial: string; maxLength: number };
}

export interface MenuItem {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  /** False stands for an item that does not apply. */
  items: (MenuItem | false)[];
}

export interface Prompts {
  confirm(question: Question): Promise<boolean>;
  /** Gives the trimmed text, or null when dismissed. */
  askText(question: TextQuestion): Promise<string | null>;
  /** Resolves once the menu has closed. */
  showMenu(menu: Menu): Promise<void>;
}

export const PromptsContext = createContext<Prompts | null>(null);

export function usePrompts(): Prompts {
  const prompts = useContext(PromptsContext);
  if (!prompts) throw new Error('usePrompts needs a PromptHost above it.');
  return prompts;
}
