import { useState, type ReactElement } from 'react';

import { WrapperFlipButton, type WrapperFlipButtonProps } from './WrapperFlipButton';

type FlippableWrapperProps = Pick<WrapperFlipButtonProps, 'wrapper' | 'size' | 'isReadOnly'>;

/** A wrapper that a tap turns to its tag. It grows to the tag's size, so put it in a wrapping row. */
export function FlippableWrapper(props: FlippableWrapperProps): ReactElement {
  const [isFlipped, setIsFlipped] = useState(false);
  return (
    <WrapperFlipButton {...props} isFlipped={isFlipped} onFlip={() => setIsFlipped(!isFlipped)} />
  );
}
