import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type PathValue } from 'react-hook-form';

import { getRecentTags } from '@domain/recentTags';
import { useJournalStore } from '@hooks/useJournalStore';
import { getTagError, wrapperInputSchema, type TagError } from '@schemas/tag';
import type { Wrapper, WrapperInput } from '@schemas/wrapper';
import { selectRecentWrappers } from '@store/selectors';

const RECENT_WRAPPER_COUNT = 200;
const TAG_SUGGESTION_COUNT = 8;
const DEFAULT_SELECTION = { shape: 'lolly', flavour: 'cherry' } as const;

interface WrapperForm {
  input: WrapperInput;
  tagError: TagError | null;
  hasUnsavedTag: boolean;
  suggestedTags: string[];
  changeField: <Name extends keyof WrapperInput>(
    name: Name,
    value: PathValue<WrapperInput, Name>
  ) => void;
  /** Calls `onValid` with the normalized input, unless the input is invalid. */
  submitInput: (onValid: (input: WrapperInput) => Promise<void>) => Promise<void>;
}

/** Starts from `editedWrapper`, or else from the shape and flavour of the newest wrapper. */
export function useWrapperForm(editedWrapper: Wrapper | undefined): WrapperForm {
  const recentWrappers = useJournalStore(state =>
    selectRecentWrappers(state, RECENT_WRAPPER_COUNT)
  );
  const { shape, flavour } = editedWrapper ?? recentWrappers[0] ?? DEFAULT_SELECTION;
  const initialInput = { shape, flavour, tag: editedWrapper?.tag ?? '' };

  // `values`, not `defaultValues`: the newest wrapper can be in an archive that is still loading.
  const { control, setValue, handleSubmit } = useForm<WrapperInput>({
    resolver: zodResolver(wrapperInputSchema),
    values: initialInput,
    resetOptions: { keepDirtyValues: true },
  });
  const input = { ...initialInput, ...useWatch({ control }) };

  return {
    input,
    tagError: getTagError(input.tag),
    hasUnsavedTag: input.tag.trim() !== initialInput.tag,
    suggestedTags: getRecentTags(recentWrappers, input.tag, TAG_SUGGESTION_COUNT),
    changeField: (name, value) => setValue(name, value, { shouldDirty: true }),
    submitInput: onValid => handleSubmit(onValid)(),
  };
}
