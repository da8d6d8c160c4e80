import aircraft from './aircraft.json'
import backup from './backup.json'
import batteries from './batteries.json'
import common from './common.json'
import errors from './errors.json'
import exportStrings from './export.json'
import fleet from './fleet.json'
import flights from './flights.json'
import format from './format.json'
import history from './history.json'
import importStrings from './import.json'
import insights from './insights.json'
import log from './log.json'
import maintenance from './maintenance.json'
import photos from './photos.json'
import premium from './premium.json'
import report from './report.json'
import settings from './settings.json'
import timer from './timer.json'
import ui from './ui.json'

export default {
  aircraft,
  backup,
  batteries,
  common,
  errors,
  export: exportStrings,
  fleet,
  flights,
  format,
  history,
  import: importStrings,
  insights,
  log,
  maintenance,
  photos,
  premium,
  report,
  settings,
  timer,
  ui,
}
