title: Lay It Down
focus: confession
minutes: 5
premium: false
steps:
  - text: Merciful God, I have been carrying some things for too long. I would like to put them down
      here.
    seconds: 30
  - text: Ask him to look with you. His light is kind, and you need not dig.
    scripture: Psalm 139:23-24
    seconds: 50
  - text: Is there something you did or said that you wish you could take back? Name it, and tell
      him you are sorry.
    seconds: 60
  - text: Is there some good you meant to do and left undone? Name that too.
    seconds: 50
  - text: Close your hands around it all. Now open them, and see how far he carries it.
    scripture: Psalm 103:12
    seconds: 40
  - text: Sit for a while with empty hands. You do not have to pick it up again.
    seconds: 45
  - text: Jesus, thank you for your mercy. Show me what I can put right, and send me on lighter.
      Amen.
    seconds: 25
