import { View } from 'react-native'
import { usePreventRemove } from '@react-navigation/native'
import noop from 'lodash/noop'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../ServicesContext'
import { SPACING, useStyles } from '../../styles'
import { Button, Footer, ProgressDialog, useToast } from '../../ui'
import { ignoreError } from '../../utils/async'
import { useExclusiveRunner } from '../hooks/useExclusiveRunner'
import { useProgress } from '../hooks/useProgress'

/**
 * Share and Save buttons that create a file, with progress, and hand it to the system.
 *
 * @param {object} props
 * @param {(onProgress: Function) => Promise<object>} props.createFile Resolves a new
 *   `OutputFile` on each call.
 * @param {(error: Error) => string} [props.describeError] The text of the error toast.
 */
export default function FileExportFooter({ createFile, progressTitle, describeError, disabled }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { files, sharing } = useServices()
  const showToast = useToast()
  const { isRunning, fraction, runWithProgress } = useProgress()
  const runExclusively = useExclusiveRunner()
  usePreventRemove(isRunning, noop)

  async function exportFile(sendFile) {
    try {
      await runExclusively(async () => sendFile(await runWithProgress(createFile)))
    } catch (error) {
      showToast({ message: describeError?.(error) ?? t('fileExport.failed'), tone: 'error' })
    }
  }

  // Sharing gets no toast and keeps its file: on Android, its success can mean only that a target
  // was chosen, and that target reads the file later.
  async function saveFile(file) {
    try {
      const status = await sharing.saveFile(file)
      if (status === 'completed') showToast({ message: t('fileExport.saved') })
    } finally {
      await files.remove(file.path).catch(ignoreError)
    }
  }

  return (
    <Footer>
      <View style={styles.row}>
        <Button
          variant="tonal"
          icon="content-save-outline"
          label={t('save')}
          disabled={disabled}
          onPress={() => exportFile(saveFile)}
          style={styles.button}
        />
        <Button
          variant="accent"
          icon="export-variant"
          label={t('fileExport.share')}
          disabled={disabled}
          onPress={() => exportFile(sharing.shareFile)}
          style={styles.button}
        />
      </View>
      <ProgressDialog isOpen={isRunning} title={progressTitle} fraction={fraction} />
    </Footer>
  )
}

function createStyles() {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACING.md },
  }
}
