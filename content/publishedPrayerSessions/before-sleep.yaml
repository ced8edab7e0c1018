title: Before Sleep
focus: focus
minutes: 5
premium: false
steps:
  - text: The day has had all that it is going to get from you. Let the bed or the chair take your whole weight.
    seconds: 35
  - text: Think of one thing that you left unfinished. Tell God where you left it, and ask him to keep it until morning.
    scripture: Psalm 127:2
    seconds: 60
  - text: Go through the people you love as you would go through the house, turning off lights. Leave each one with him.
    requestCount: 2
    seconds: 65
  - text: Someone is staying up tonight, so you do not have to. Breathe out slowly, and be off duty.
    scripture: Psalm 121:3-4
    seconds: 60
  - text: Say these words once, then again more quietly, then only listen.
    scripture: Psalm 4:8
    seconds: 55
  - text: Father, I give you the dark hours. Be my first thought if I wake. Amen.
    seconds: 25
