import AircraftDetailScreen from '../screens/AircraftDetailScreen'
import AircraftFormScreen from '../screens/AircraftFormScreen'
import BackupScreen from '../screens/BackupScreen'
import BatteryDetailScreen from '../screens/BatteryDetailScreen'
import BatteryFormScreen from '../screens/BatteryFormScreen'
import CsvExportScreen from '../screens/CsvExportScreen'
import ExportScreen from '../screens/ExportScreen'
import FlightDetailScreen from '../screens/FlightDetailScreen'
import FlightFormScreen from '../screens/FlightFormScreen'
import ImportBatteryScreen from '../screens/ImportBatteryScreen'
import ImportScreen from '../screens/ImportScreen'
import InsightsScreen from '../screens/InsightsScreen'
import PhotoViewerScreen from '../screens/PhotoViewerScreen'
import PremiumScreen from '../screens/PremiumScreen'
import RepairDetailScreen from '../screens/RepairDetailScreen'
import RepairFormScreen from '../screens/RepairFormScreen'
import ReportScreen from '../screens/ReportScreen'
import RestoreScreen from '../screens/RestoreScreen'
import SettingsScreen from '../screens/SettingsScreen'
import TaskDetailScreen from '../screens/TaskDetailScreen'
import TaskFormScreen from '../screens/TaskFormScreen'
import TimerScreen from '../screens/TimerScreen'

/** These take the param `id`, and can also fill the detail pane of a split view. */
export const DETAIL_SCREENS = {
  AircraftDetail: AircraftDetailScreen,
  BatteryDetail: BatteryDetailScreen,
  FlightDetail: FlightDetailScreen,
  RepairDetail: RepairDetailScreen,
  TaskDetail: TaskDetailScreen,
}

export const STACK_SCREENS = {
  ...DETAIL_SCREENS,
  AircraftForm: AircraftFormScreen,
  Backup: BackupScreen,
  BatteryForm: BatteryFormScreen,
  CsvExport: CsvExportScreen,
  Export: ExportScreen,
  FlightForm: FlightFormScreen,
  Import: ImportScreen,
  ImportBattery: ImportBatteryScreen,
  Insights: InsightsScreen,
  PhotoViewer: PhotoViewerScreen,
  Premium: PremiumScreen,
  RepairForm: RepairFormScreen,
  Report: ReportScreen,
  Restore: RestoreScreen,
  Settings: SettingsScreen,
  TaskForm: TaskFormScreen,
  Timer: TimerScreen,
}

// Every screen keeps the `card` presentation: an iOS modal would cover dialogs, sheets and toasts.
export const STACK_SCREEN_OPTIONS = {
  PhotoViewer: { animation: 'fade' },
  Timer: { animation: 'slide_from_bottom' },
}
