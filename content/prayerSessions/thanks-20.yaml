title: Stones of Remembrance
focus: thanks
minutes: 20
premium: false
steps:
  - text: Samuel set up a stone so that his people would remember being helped. Today you will
      gather a few of your own.
    scripture: 1 Samuel 7:12
    seconds: 70
  - text: Holy Spirit, walk back through my years with me. Go gently, and show me where you were.
    seconds: 60
  - text: "The first stone is from childhood. Find one good thing there: a voice, a place, a
      kindness. Give thanks for it."
    seconds: 130
  - text: The second is for someone who showed you what God is like. What did they do? Thank him for
      sending them.
    seconds: 130
  - text: The third is for a turn in the road you never planned, which led somewhere good.
    scripture: Proverbs 16:9
    seconds: 130
  - text: Some help is only seen afterward. Jacob found that out in the wilderness, far from home.
    scripture: Genesis 28:16
    seconds: 60
  - text: The fourth is from a hard season. You need not call it good. Give thanks for whatever, or
      whoever, got you through.
    seconds: 140
  - text: The last stone is from this week, so small you nearly stepped over it. Pick it up.
    seconds: 110
  - text: Set your five stones together and rest beside them in silence. You have been accompanied
      all this way.
    seconds: 190
  - text: Now face the road ahead. Tell God what you can trust him with, having seen what you have
      seen.
    scripture: Psalm 100:5
    seconds: 120
  - text: Faithful God, you have helped me this far. When I forget, bring me back to these stones.
      Amen.
    seconds: 60
