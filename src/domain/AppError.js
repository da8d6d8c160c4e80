/** An expected refusal. Screens select the text for the user by `code` and fill it from `details`. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message)
    this.name = 'AppError'
    this.code = code
    this.details = details
  }
}
