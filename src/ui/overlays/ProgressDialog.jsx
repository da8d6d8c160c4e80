import { View } from 'react-native'

import ProgressBar from '../display/ProgressBar'
import Spinner from '../display/Spinner'

import Dialog from './Dialog'

/** Blocks the app during long work. Without a numeric `fraction` it shows a spinner. */
export default function ProgressDialog({ isOpen, title, fraction }) {
  return (
    <Dialog isOpen={isOpen} title={title}>
      {Number.isFinite(fraction) ? (
        <ProgressBar fraction={fraction} label={title} />
      ) : (
        <View accessible role="progressbar" aria-label={title}>
          <Spinner size="large" />
        </View>
      )}
    </Dialog>
  )
}
