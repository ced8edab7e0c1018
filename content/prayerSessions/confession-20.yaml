title: Room by Room
focus: confession
minutes: 20
premium: false
steps:
  - text: Think of your life as a house. Christ is at the door, and he has come as a friend.
    scripture: Revelation 3:20
    seconds: 70
  - text: Let him in without tidying first. Before you go any further, remember who your guest is.
    scripture: Psalm 103:8
    seconds: 70
  - text: Begin at the table, where you talk. Have your words been sharp, or untrue, or withheld?
      Tell him.
    seconds: 120
  - text: Go to the place where you work and spend. Show him anything careless, grasping or unfair.
    seconds: 120
  - text: Stand at the window, where you watch other lives. Speak to him of envy, or scorn, or a
      need you looked away from.
    seconds: 120
  - text: There may be a door you keep shut. Open it only as far as you can today. Wrong that was
      done to you is not yours to confess.
    seconds: 130
  - text: Gather up what you have found, and ask for mercy in the simplest words there are.
    scripture: Luke 18:13
    seconds: 70
  - text: He has seen the whole house, and he has not left. Hear what God says.
    scripture: Isaiah 44:22
    seconds: 80
  - text: The windows are open and the air is moving. Sit with him in the quiet, and let mercy reach
      every room.
    seconds: 210
  - text: Is there someone you are struggling to forgive? If you cannot yet, ask for the wish to.
    scripture: Ephesians 4:32
    seconds: 100
  - text: Choose one thing to put right. If it would help to tell a pastor, a priest or a trusted
      friend, decide who.
    seconds: 60
  - text: Lord Jesus, this house is yours. Stay, and make yourself at home in me. Amen.
    seconds: 50
