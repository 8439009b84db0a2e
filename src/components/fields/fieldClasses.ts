/** The accent is red, so focus uses the text colour and only an error uses the accent. */
export function getFieldBorderClass(isFocused: boolean, hasError: boolean): string {
  if (hasError) return 'border-[1.5px] border-accent';
  return isFocused ? 'border-[1.5px] border-text' : 'border-[1.5px] border-transparent';
}
