export const reminders = {
  channel: '学习和上课提醒',
  daily: { title: '该背单词啦', body: '花几分钟学一学，别让连续打卡中断。' },
  session: { title: '还有 {{minutes}} 分钟上课', body: '{{name}} · {{topic}}' },
  section: '提醒',
  dailySwitch: '每日提醒',
  dailyHint: '每天定时提醒我学习',
  time: '提醒时间',
  sessions: '上课提醒',
  sessionsOn: '每节课开始前 {{minutes}} 分钟',
  sessionsUndetermined: '点按以允许通知',
  off: '已关闭',
  denied: '通知权限已关闭，莺语无法提醒你。',
};
