/** An invalid cell. The message completes a sentence whose subject is the cell's value. */
export class CellError extends Error {}
