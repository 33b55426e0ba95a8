import account from './account.json'
import activity from './activity.json'
import alerts from './alerts.json'
import algorithm from './algorithm.json'
import auth from './auth.json'
import common from './common.json'
import dip from './dip.json'
import funds from './funds.json'
import goals from './goals.json'
import home from './home.json'
import money from './money.json'
import questionnaire from './questionnaire.json'
import sandbox from './sandbox.json'
import settings from './settings.json'
import split from './split.json'

export const texts = {
  common,
  home,
  auth,
  account,
  settings,
  goals,
  dip,
  funds,
  questionnaire,
  algorithm,
  alerts,
  money,
  split,
  activity,
  sandbox,
}
