title: At the Table
focus: thanks
minutes: 2
premium: false
steps:
  - text: Look at the food in front of you, or remember your last meal. Not long ago, it was rain and soil.
    scripture: Psalm 104:13
    seconds: 30
  - text: Someone planted it, picked it, drove it through the night and put it on a shelf. Thank God for those hands.
    seconds: 35
  - text: Thank him for a person you have loved eating with, whether or not they are here today.
    seconds: 30
  - text: Giver of bread, thank you. Feed those who have none today, and let me help. Amen.
    scripture: Psalm 145:16
    seconds: 25
