import { AppError } from '../../domain/AppError'

export function createDamageError(message) {
  return new AppError('backupDamaged', message)
}

export function createNotBackupError(message) {
  return new AppError('notBackup', message)
}
