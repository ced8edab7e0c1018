title: Through the Roof
focus: intercession
minutes: 5
premium: false
steps:
  - text: Four friends could not heal the man they loved. But they could carry him to Jesus.
    scripture: Mark 2:3
    seconds: 35
  - text: Take up your corner of the mat. Who needs carrying today? Tell Jesus about them.
    requestCount: 3
    seconds: 75
  - text: The way was blocked, so they found another. Ask again for the thing you have nearly
      stopped asking for.
    scripture: Mark 2:4
    seconds: 50
  - text: Lower them gently, and let go of the rope. Be silent, and watch him turn toward them.
    seconds: 70
  - text: Pray for someone who has no one to carry them. God knows the name.
    seconds: 40
  - text: Jesus, do for them what I cannot. And where I can help, make me willing. Amen.
    seconds: 30
