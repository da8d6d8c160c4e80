import ConfirmDialog from './overlays/ConfirmDialog'
import ConfirmProvider from './overlays/ConfirmProvider'
import OverlayHost from './overlays/OverlayHost'
import ToastProvider from './overlays/ToastProvider'

/**
 * Hosts dialogs, sheets and toasts. It requires the gesture handler root and the safe area,
 * keyboard, services, i18n and theme providers above it.
 */
export default function UiProvider({ children }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <OverlayHost>
          {children}
          <ConfirmDialog />
        </OverlayHost>
      </ConfirmProvider>
    </ToastProvider>
  )
}
