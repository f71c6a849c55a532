const PNG_START = 'data:image/png;base64,iVBORw0KGg';
/** PNG's closing IEND chunk, in each of the three ways that base64 can align it. */
const PNG_END = /(SUVORK5CYII=|RU5ErkJggg==|TkSuQmCC)$/;

/** Whether a stored picture is a PNG that has not been cut short. */
export function isCompletePng(dataUri: string): boolean {
  return dataUri.startsWith(PNG_START) && PNG_END.test(dataUri.slice(-16));
}
