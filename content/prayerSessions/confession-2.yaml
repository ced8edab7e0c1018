title: A Clean Heart
focus: confession
minutes: 2
premium: false
steps:
  - text: You are coming to someone who already knows, and already loves you. Breathe, and come as
      you are.
    seconds: 20
  - text: What is weighing on your conscience? Tell God in one plain sentence. Then be quiet with
      him.
    seconds: 40
  - text: Make this prayer your own.
    scripture: Psalm 51:10
    seconds: 25
  - text: Father, I trust your promise more than my feelings. Thank you for letting me begin again.
      Amen.
    scripture: 1 John 1:9
    seconds: 35
