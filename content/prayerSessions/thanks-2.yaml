title: Three Small Gifts
focus: thanks
minutes: 2
premium: false
steps:
  - text: Look up for a moment. You are surrounded by things you were given.
    scripture: Psalm 118:24
    seconds: 20
  - text: Thank God for one thing you can see from where you are.
    seconds: 25
  - text: Thank him for one thing you have tasted, heard or touched today.
    seconds: 25
  - text: Thank him for one person. Picture their face, and linger there.
    seconds: 30
  - text: Generous God, these three, and so many more. Keep my eyes open for the next one. Amen.
    seconds: 20
