import * as aircraft from './aircraft'
import * as batteries from './batteries'
import * as fleet from './fleet'
import * as flights from './flights'
import * as insights from './insights'
import * as logbook from './logbook'
import * as photos from './photos'
import * as repairs from './repairs'
import * as settings from './settings'
import * as tasks from './tasks'
import * as timer from './timer'

/** Every export of these modules is a function whose first parameter is the connection. */
export const QUERY_MODULES = {
  aircraft,
  batteries,
  fleet,
  flights,
  insights,
  logbook,
  photos,
  repairs,
  settings,
  tasks,
  timer,
}
