# Selectors are regular expressions that match a whole label. The dates assume US English.
appId: app.stillpour
name: Log a brew for a past day and find it after a restart
---
- launchApp:
    clearState: true
- tapOn: 'Journal'
- tapOn: 'Previous month'
- tapOn: '.* 15, \d{4}, 0 brews'
- tapOn: 'Log a brew for the selected day'
- assertVisible: 'Date: \w+ 15.*'

- tapOn: 'Brewer and recipe: .*'
- tapOn: 'Wave dripper'
- tapOn: 'Six even pulses.*'
- tapOn: '5 stars'
- tapOn: 'Save'
- assertVisible: '.* 15, \d{4}, 1 brew'

- launchApp
- tapOn: 'Journal'
- tapOn: 'Previous month'
- tapOn: '.* 15, \d{4}, 1 brew'
- scrollUntilVisible:
    element: 'Six even pulses, .*Rated 5 out of 5'
    centerElement: true
- tapOn: 'Six even pulses, .*Rated 5 out of 5'
- assertVisible: 'Logged manually'
