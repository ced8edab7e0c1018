title: From an Open Hand
focus: thanks
minutes: 10
premium: false
steps:
  - text: Rest your hands in your lap, palms up. This is how everything first came to you.
    scripture: Psalm 145:16
    seconds: 45
  - text: Start with your body. Your heart beat all night without being asked. Give thanks for what
      carries you, even where it aches.
    seconds: 70
  - text: "Think of your last meal: the rain, the soil, the many hands between the field and your
      plate. Bless God for them."
    seconds: 70
  - text: Go in your mind to a place outdoors that you love. Look around it with its Maker.
    scripture: Psalm 104:24
    seconds: 75
  - text: Who has been good to you? Let the faces come, and give thanks for each by name.
    seconds: 90
  - text: Now the gift beneath all the others. Before you thought of God, he had set his love on you.
    scripture: 1 John 4:10
    seconds: 70
  - text: Let the list end. Sit quietly, hands still open, and be loved.
    seconds: 100
  - text: Is there something you have received that you could pass along today? Ask who it is for.
    seconds: 50
  - text: Father, your hand is always open. Make mine a little more like yours. Amen.
    seconds: 30
