title: Beside Still Waters
focus: focus
minutes: 20
premium: false
steps:
  - text: This is a slow walk through an old psalm. Settle your body, and let your breathing find
      its own pace.
    seconds: 60
  - text: Begin with who is leading. You do not have to know the way.
    scripture: Psalm 23:1
    seconds: 90
  - text: Tell the Shepherd what you feel you lack. Say it simply. He likes the sound of your voice.
    seconds: 90
  - text: The first place he takes you is a place to rest.
    scripture: Psalm 23:2
    seconds: 60
  - text: Lie down in that grass a while. Thoughts will drift by like leaves on the water. Let them
      pass, and stay with him.
    seconds: 180
  - text: What in you has been worn thin? Hold it out to be mended.
    scripture: Psalm 23:3
    seconds: 100
  - text: The path narrows. Notice that here the psalm stops speaking about God and begins speaking
      to him.
    scripture: Psalm 23:4
    seconds: 60
  - text: "Name the valley you are in, or the one you dread. Then pray, as often as you need: You
      are with me."
    seconds: 120
  - text: The trouble has not all gone, and still he lays a table. There is a place set for you.
    scripture: Psalm 23:5
    seconds: 70
  - text: Sit at his table in silence. Old friends do not need to keep talking.
    seconds: 220
  - text: Look over your shoulder. See what has been following you all along.
    scripture: Psalm 23:6
    seconds: 90
  - text: Good Shepherd, as I rise, keep me within the sound of your voice. Lead, and I will follow.
      Amen.
    seconds: 60
