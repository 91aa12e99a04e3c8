/** A form that the device cannot send. It has the shape of the server's refusals, so callers treat both alike. */
export default class FormError extends Error {
  constructor(fieldErrors) {
    super(Object.values(fieldErrors)[0]);
    this.name = 'FormError';
    this.fieldErrors = fieldErrors;
    this.isRefusal = true;
  }
}
