title: The One Who Turned Back
focus: thanks
minutes: 5
premium: false
steps:
  - text: Ten people were healed on the road, and nine hurried on. These minutes are for turning
      around.
    scripture: Luke 17:15-16
    seconds: 40
  - text: Walk back through the past day. Where did something go right that you hardly stopped to
      notice?
    seconds: 60
  - text: Go further back. Remember something you once longed for that is now an ordinary part of
      your life.
    seconds: 60
  - text: Bring it to Jesus and tell him, in your own words, what it has meant.
    seconds: 50
  - text: Stay at his feet a little longer, with nothing to ask. Enjoy the one who gave it.
    seconds: 60
  - text: Lord, when good comes to me, make me quick to find my way back to you. Thank you. Amen.
    seconds: 30
