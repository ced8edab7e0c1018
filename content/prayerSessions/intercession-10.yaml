title: Widening Circles
focus: intercession
minutes: 10
premium: false
steps:
  - text: A pebble drops into a pond, and the rings travel to the shore. Let your prayer begin close
      by and move outward.
    scripture: Psalm 145:18
    seconds: 40
  - text: First, the people nearest your heart. Hold each one before God for a few slow breaths.
    requestCount: 3
    seconds: 90
  - text: "Next, those you pass most days: at work, at school, next door. Ask God to bless what you
      cannot see in their lives."
    seconds: 70
  - text: Include someone you find difficult. Ask for them one good thing that you would want for
      yourself.
    seconds: 70
  - text: "Pray for the place where you live: its classrooms and sickbeds, its leaders, its people
      with nowhere to sleep."
    scripture: Jeremiah 29:7
    seconds: 75
  - text: Reach farther, to a place in the news. Someone there is frightened today. Stand beside
      them before God.
    seconds: 75
  - text: The circles have gone beyond your sight, but not beyond his. Rest in silence while the
      water stills.
    scripture: Psalm 145:9
    seconds: 100
  - text: Come back to the center, where you are. You may ask for something too.
    seconds: 50
  - text: God of the near and the far, hold all I have named and all I have missed, for Jesus’ sake.
      Amen.
    seconds: 30
