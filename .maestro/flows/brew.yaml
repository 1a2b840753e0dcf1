# Selectors are regular expressions that match a whole label.
# The "." between an amount and its unit matches a no-break space.
appId: app.stillpour
name: Time a brew across a restart and log it
---
- launchApp:
    clearState: true
    permissions:
      notifications: allow
- tapOn: 'Cone dripper, \d+ recipes'
- tapOn: 'One-cup five pours, Modern, .*'
- tapOn: 'Start brew'
- extendedWaitUntil:
    visible: 'Pour to 50.g'
    timeout: 10000

- tapOn: 'Pause'
- assertVisible: 'Paused'
- launchApp
- assertVisible: 'Paused'
- tapOn: 'Resume'

- extendedWaitUntil:
    visible: 'Step 12 of 12'
    timeout: 150000
- tapOn: 'Done'
- tapOn: '4 stars'
- tapOn: 'Fruity'
- tapOn: 'Save'

- assertVisible: 'Search journal'
- scrollUntilVisible:
    element: 'One-cup five pours, .*Rated 4 out of 5'
